-- +goose Up
-- Rounds to about 500 m, so a search cannot locate the home of a driver who has stopped working.
CREATE FUNCTION round_position(lng double precision, lat double precision) RETURNS point IMMUTABLE
    RETURN point(round(lng / 0.0045) * 0.0045, round(lat / 0.0045) * 0.0045);

CREATE TABLE drivers (
    user_id      uuid PRIMARY KEY REFERENCES users,
    verified     boolean NOT NULL DEFAULT false,
    vehicle      text NOT NULL,
    number_plate text,
    services     service_name[] NOT NULL DEFAULT '{}',
    online       boolean NOT NULL DEFAULT false,
    lat          latitude,
    lng          longitude,
    location_at  timestamptz,
    rating_avg   double precision NOT NULL DEFAULT 0 CHECK (rating_avg BETWEEN 0 AND 5),
    rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
    search_position point GENERATED ALWAYS AS (CASE WHEN online THEN point(lng, lat) ELSE round_position(lng, lat) END) STORED,
    -- Contactless pickups go to rubbish drivers, so contactless alone would match no booking.
    CONSTRAINT drivers_contactless_needs_rubbish CHECK ('rubbish' = ANY (services) OR 'contactless' <> ALL (services)),
    CONSTRAINT drivers_whole_position CHECK (num_nulls(lat, lng, location_at) IN (0, 3))
);
CREATE INDEX drivers_search_now ON drivers USING gist (search_position) WHERE verified AND online;
CREATE INDEX drivers_search_scheduled ON drivers USING gist (search_position) WHERE verified;
-- For a service that few drivers offer, a nearest-first scan would pass every other driver.
CREATE INDEX drivers_search_by_service ON drivers USING gin (services) WITH (fastupdate = off) WHERE verified;

CREATE TABLE subscriptions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    customer_id  uuid NOT NULL REFERENCES users,
    place_id     uuid REFERENCES places ON DELETE SET NULL,
    size         text NOT NULL CHECK (size IN ('small', 'large')),
    weekday      integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    frequency    text NOT NULL CHECK (frequency IN ('weekly', 'fortnightly')),
    contactless  boolean NOT NULL DEFAULT false,
    status       text NOT NULL CHECK (status IN ('active', 'paused', 'cancelled')),
    pause_reason text CHECK (pause_reason IN ('customer', 'balance_insufficient', 'service_unpriced')),
    next_run_at  timestamptz NOT NULL,
    -- The occurrence whose balance was last checked for the 48-hour warning.
    warned_for   timestamptz,
    created_at   timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT subscriptions_need_a_place CHECK (place_id IS NOT NULL OR status = 'cancelled')
);
CREATE INDEX ON subscriptions (customer_id);
CREATE INDEX ON subscriptions (place_id);
CREATE INDEX ON subscriptions (next_run_at) WHERE status = 'active';

CREATE TABLE bookings (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence             bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    reference            text NOT NULL GENERATED ALWAYS AS (upper(left(id::text, 8))) STORED,
    customer_id          uuid NOT NULL REFERENCES users,
    -- While the booking is pending, the driver who holds the offer.
    driver_id            uuid REFERENCES drivers,
    chosen_driver_id     uuid REFERENCES drivers,
    -- Every driver who has held the offer. Nobody receives it twice.
    offered_driver_ids   uuid[] NOT NULL DEFAULT '{}',
    offered_at           timestamptz NOT NULL DEFAULT now(),
    -- While the booking is pending, when the dispatch job next examines it.
    dispatch_due_at      timestamptz NOT NULL DEFAULT now(),
    service              service_name NOT NULL,
    details              jsonb NOT NULL,
    place_id             uuid REFERENCES places ON DELETE SET NULL,
    -- The location is a copy, so editing a place changes no booking. Account deletion erases it.
    place_label          text,
    lat                  latitude,
    lng                  longitude,
    address_text         text,
    landmark             text,
    ghana_post_gps       text,
    house_photo_url      text,
    drop_lat             latitude,
    drop_lng             longitude,
    drop_address_text    text,
    trip_distance_meters integer CHECK (trip_distance_meters >= 0),
    scheduled_for        timestamptz,
    status               text NOT NULL CHECK (status IN (
        'pending', 'assigned', 'en_route', 'arrived', 'in_progress', 'completed', 'cancelled', 'failed')),
    end_reason           text CHECK (end_reason IN ('customer_cancelled', 'no_driver_accepted', 'driver_abandoned',
        'driver_overdue', 'driver_unresponsive', 'driver_suspended', 'support_ended')),
    end_note             text,
    price_ghs            numeric(12, 2) NOT NULL CHECK (price_ghs >= 0),
    discount_ghs         numeric(12, 2) NOT NULL CHECK (discount_ghs BETWEEN 0 AND price_ghs),
    total_ghs            numeric(12, 2) NOT NULL CHECK (total_ghs = price_ghs - discount_ghs),
    promo_code           text,
    subscription_id      uuid REFERENCES subscriptions ON DELETE SET NULL,
    photos               text[] NOT NULL DEFAULT '{}',
    proof_photo_url      text,
    eta_minutes          integer CHECK (eta_minutes >= 0),
    created_at           timestamptz NOT NULL DEFAULT now(),
    assigned_at          timestamptz,
    en_route_at          timestamptz,
    arrived_at           timestamptz,
    in_progress_at       timestamptz,
    ended_at             timestamptz,
    is_open              boolean NOT NULL GENERATED ALWAYS AS (ended_at IS NULL) STORED,
    CONSTRAINT bookings_ended_when_terminal
        CHECK ((ended_at IS NOT NULL) = (status IN ('completed', 'cancelled', 'failed'))),
    CONSTRAINT bookings_accepted_by_a_driver CHECK (driver_id IS NOT NULL OR status IN ('pending', 'cancelled'))
);
CREATE INDEX ON bookings (customer_id, is_open, sequence);
CREATE INDEX ON bookings (driver_id, is_open, sequence);
CREATE INDEX ON bookings (dispatch_due_at) WHERE status = 'pending';
CREATE INDEX bookings_awaiting_start ON bookings (coalesce(scheduled_for, assigned_at)) WHERE status = 'assigned';
CREATE INDEX bookings_earnings ON bookings (driver_id, ended_at) WHERE status = 'completed';
CREATE INDEX ON bookings (reference);
CREATE INDEX ON bookings (proof_photo_url) WHERE proof_photo_url IS NOT NULL;
CREATE INDEX ON bookings (place_id) WHERE place_id IS NOT NULL;
CREATE UNIQUE INDEX bookings_one_per_occurrence ON bookings (subscription_id, scheduled_for)
    WHERE subscription_id IS NOT NULL;
CREATE UNIQUE INDEX bookings_one_live_job_per_driver ON bookings (driver_id)
    WHERE status IN ('en_route', 'arrived', 'in_progress');

CREATE TABLE reviews (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    booking_id  uuid NOT NULL UNIQUE REFERENCES bookings,
    driver_id   uuid NOT NULL REFERENCES drivers,
    customer_id uuid NOT NULL REFERENCES users,
    stars       integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment     text CHECK (char_length(comment) <= 500),
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reviews (driver_id) INCLUDE (stars);
CREATE INDEX ON reviews (customer_id);

CREATE TABLE problem_reports (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    booking_id      uuid NOT NULL REFERENCES bookings,
    customer_id     uuid NOT NULL REFERENCES users,
    reason          text NOT NULL CHECK (reason IN (
        'driver_did_not_come', 'job_incomplete', 'damage', 'wrong_charge', 'driver_conduct', 'other')),
    note            text,
    photo_url       text,
    -- Operations set resolution and resolution_note. The server applies them once and sets applied_at.
    resolution      text CHECK (resolution IN ('refunded', 'dismissed', 'resolved')),
    resolution_note text,
    applied_at      timestamptz,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON problem_reports (booking_id);
CREATE INDEX ON problem_reports (customer_id);
CREATE UNIQUE INDEX problem_reports_one_open_per_booking ON problem_reports (booking_id) WHERE applied_at IS NULL;
