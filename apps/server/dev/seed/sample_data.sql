INSERT INTO promo_codes (code, percent_off, amount_off_ghs, max_uses, per_user_limit, valid_from, valid_to, services) VALUES
    ('AKWAABA', 10, NULL, 1000, 5, '2020-01-01', '2100-01-01', '{}'),
    ('TOW50', NULL, 50, 1000, 1, '2020-01-01', '2100-01-01', '{towing}'),
    ('EASTER', 20, NULL, 1000, 1, '2020-01-01', '2020-05-01', '{}');

INSERT INTO places (user_id, label, lat, lng, address_text, landmark, is_default)
SELECT id, 'Home', lat, lng, 'Anumansa Street, Osu', 'Blue gate, opposite the pharmacy', true
FROM users WHERE email = 'ama@soako.example';

WITH top_up AS (
    INSERT INTO payments (user_id, purpose, method, amount_ghs, status, phone, network)
    SELECT id, 'top_up', 'momo', 185, 'succeeded', phone, 'mtn' FROM users WHERE email = 'ama@soako.example'
    RETURNING id, user_id, amount_ghs
), wallet AS (
    INSERT INTO wallets (user_id, balance_ghs) SELECT user_id, amount_ghs FROM top_up
)
INSERT INTO wallet_txns (user_id, type, amount_ghs, balance_after, payment_id)
SELECT user_id, 'topup', amount_ghs, amount_ghs, id FROM top_up;

INSERT INTO drivers (user_id, verified, vehicle, number_plate, services)
SELECT id, true, 'Aboboyaa', 'M 4821-24', '{rubbish,supply,sewage,towing,debris,cargo}'
FROM users WHERE email = 'kwame@soako.example';
