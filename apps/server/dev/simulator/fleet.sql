-- The password hash matches no password, so nobody can sign in as a simulated user.
CREATE TEMPORARY TABLE fleet ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, row_number() OVER () AS number, * FROM (VALUES
    -- Accra
    ('Kofi Asante', 'Aboboyaa', 'M 2207-23', '{rubbish,debris}', 5.5650, -0.1755),
    ('Abena Owusu', 'Kia Bongo truck', 'GR 5183-22', '{rubbish,debris,cargo}', 5.5745, -0.1960),
    ('Nii Armah Tetteh', 'Aboboyaa', 'M 9034-24', '{rubbish}', 5.5490, -0.2110),
    ('Ibrahim Seidu', 'Aboboyaa', 'M 6652-25', '{rubbish,debris}', 5.6380, -0.1610),
    ('Esi Quansah', 'Compactor truck', 'GT 7740-21', '{rubbish}', 5.5560, -0.2650),
    ('Yaw Darko', 'Howo tipper truck', 'GN 3391-20', '{supply,debris}', 5.6040, -0.2230),
    ('Selorm Agbeko', 'Water tanker', 'GE 1268-23', '{supply}', 5.6250, -0.1380),
    ('Kwesi Ankrah', 'Cesspit emptier', 'GW 4415-19', '{sewage}', 5.5690, -0.2290),
    ('Mustapha Alhassan', 'Cesspit emptier', 'GS 8026-22', '{sewage}', 5.6480, -0.1760),
    ('Emmanuel Lartey', 'Flatbed tow truck', 'GR 2974-24', '{towing}', 5.5810, -0.2020),
    ('Kojo Amoako', 'Wheel-lift tow truck', 'GX 6108-21', '{towing}', 5.6190, -0.1750),
    ('Akosua Frimpong', 'Sprinter van', 'GC 3557-23', '{cargo}', 5.5880, -0.1830),
    -- Tema
    ('Naa Adjeley Sowah', 'Aboboyaa', 'M 1846-24', '{rubbish,debris}', 5.6620, -0.0090),
    ('Francis Narh', 'Kia Bongo truck', 'GT 9213-22', '{rubbish,cargo}', 5.6830, -0.0330),
    ('Edem Kpodo', 'Howo tipper truck', 'GT 5470-20', '{supply,debris}', 5.6950, -0.0020),
    ('Samuel Teye', 'Cesspit emptier', 'GT 2385-21', '{sewage}', 5.6510, -0.0480),
    ('Daniel Okine', 'Flatbed tow truck', 'GT 6691-23', '{towing,cargo}', 5.6740, -0.0170),
    -- Kumasi
    ('Kwabena Osei', 'Aboboyaa', 'M 7319-23', '{rubbish,debris}', 6.6990, -1.6150),
    ('Afia Agyemang', 'Kia Bongo truck', 'AS 4062-24', '{rubbish,cargo}', 6.6760, -1.6040),
    ('Yaw Acheampong', 'Howo tipper truck', 'AW 8834-20', '{supply,debris}', 6.7210, -1.6310),
    ('Kwaku Bonsu', 'Cesspit emptier', 'AS 1597-21', '{sewage}', 6.6850, -1.6480),
    ('Akwasi Opoku', 'Flatbed tow truck', 'AE 3728-22', '{towing,cargo}', 6.7060, -1.6260)
) AS rows (name, vehicle, number_plate, services, lat, lng);

INSERT INTO users (id, name, email, phone, password_hash, role, lat, lng)
SELECT id, name, 'driver' || number || '@simulator.example', '+233' || (200000100 + number), '!', 'driver', lat, lng FROM fleet;

INSERT INTO drivers (user_id, verified, online, vehicle, number_plate, services)
SELECT id, true, true, vehicle, number_plate, services::service_name[] FROM fleet;

-- A rating is recalculated from reviews, so each driver needs a history that a new review adds to.
WITH customer AS (
    INSERT INTO users (name, email, password_hash, lat, lng)
    VALUES ('Adwoa Sarpong', 'customer@simulator.example', '!', 5.556, -0.182) RETURNING id
), past_jobs AS (
    INSERT INTO bookings (
        customer_id, driver_id, service, details, lat, lng, address_text, status, price_ghs, discount_ghs, total_ghs,
        created_at, assigned_at, ended_at)
    SELECT customer.id, fleet.id, 'rubbish', '{"size": "small"}', lat, lng, 'Ghana', 'completed', 20, 0, 20,
        '2025-01-01', '2025-01-01', '2025-01-01'
    FROM customer, fleet, generate_series(1, 12 + number * 37 % 90)
    RETURNING id, sequence, customer_id, driver_id, total_ghs
), past_payments AS (
    INSERT INTO payments (booking_id, user_id, purpose, method, amount_ghs, status)
    SELECT id, customer_id, 'booking', 'cash', total_ghs, 'succeeded' FROM past_jobs
)
INSERT INTO reviews (booking_id, driver_id, customer_id, stars)
SELECT past_jobs.id, driver_id, customer_id, CASE WHEN sequence % 10 <= number % 6 THEN 4 ELSE 5 END
FROM past_jobs JOIN fleet ON fleet.id = driver_id;

UPDATE drivers SET (rating_avg, rating_count) = (SELECT avg(stars), count(*) FROM reviews WHERE driver_id = user_id)
WHERE user_id IN (SELECT id FROM fleet);
