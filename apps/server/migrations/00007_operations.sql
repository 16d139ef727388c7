-- +goose Up
-- No deadline ends a job after the driver has arrived, because the work may have been done.
CREATE VIEW stuck_bookings AS
SELECT bookings.reference, bookings.status, bookings.service, bookings.total_ghs,
    coalesce(in_progress_at, arrived_at) AS status_since,
    customers.name AS customer_name, customers.phone AS customer_phone,
    driver_users.name AS driver_name, driver_users.phone AS driver_phone, bookings.id
FROM bookings
JOIN users AS customers ON customers.id = bookings.customer_id
JOIN users AS driver_users ON driver_users.id = bookings.driver_id
WHERE bookings.status IN ('arrived', 'in_progress') AND coalesce(in_progress_at, arrived_at) < now() - interval '3 hours';

CREATE VIEW open_problem_reports AS
SELECT bookings.reference, bookings.status, bookings.service, bookings.total_ghs,
    reports.reason, reports.note, reports.photo_url, reports.created_at,
    customers.name AS customer_name, customers.phone AS customer_phone, customers.email AS customer_email, reports.id
FROM problem_reports AS reports
JOIN bookings ON bookings.id = reports.booking_id
JOIN users AS customers ON customers.id = reports.customer_id
WHERE reports.applied_at IS NULL;
