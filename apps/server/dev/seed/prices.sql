INSERT INTO price_rules (service, variant, base_ghs, per_km_ghs) VALUES
    ('rubbish', 'small', 20, 0), ('rubbish', 'large', 45, 0),
    ('supply', 'sand', 2200, 0), ('supply', 'stone', 3500, 0), ('supply', 'water', 450, 0),
    ('sewage', 'small', 600, 0), ('sewage', 'medium', 900, 0), ('sewage', 'large', 1400, 0),
    ('debris', 'glass_small', 100, 0), ('debris', 'glass_large', 400, 0),
    ('debris', 'home_small', 120, 0), ('debris', 'home_large', 450, 0),
    ('debris', 'construction_small', 200, 0), ('debris', 'construction_large', 800, 0),
    ('towing', 'standard', 350, 15),
    ('cargo', 'standard', 100, 8);
