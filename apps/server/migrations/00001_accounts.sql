-- +goose Up
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

-- A deleted account keeps its row, without personal data, because payments refer to it.
CREATE TABLE users (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name          text NOT NULL CHECK (name <> ''),
    email         text UNIQUE CHECK (email = lower(btrim(email))),
    phone         text CHECK (phone ~ '^\+233[0-9]{9}$'),
    password_hash text,
    role          text NOT NULL DEFAULT 'customer' CHECK (role IN ('customer', 'driver')),
    lat           latitude,
    lng           longitude,
    created_at    timestamptz NOT NULL DEFAULT now(),
    erased_at     timestamptz,
    CONSTRAINT users_personal_data CHECK (CASE
        WHEN erased_at IS NULL THEN num_nulls(email, password_hash, lat, lng) = 0
        ELSE num_nonnulls(email, phone, password_hash, lat, lng) = 0
    END)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE password_reset_codes (
    user_id       uuid PRIMARY KEY REFERENCES users,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- key is a hash, so the table holds no e-mail address, phone number or IP address.
CREATE TABLE rate_limit_windows (
    key           text PRIMARY KEY,
    attempt_count integer NOT NULL,
    ends_at       timestamptz NOT NULL
);

-- A photo without an owner is discarded: a job deletes its files and then the row.
CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    url        text NOT NULL UNIQUE GENERATED ALWAYS AS ('/media/' || id::text) STORED,
    owner_id   uuid REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (owner_id);

CREATE TABLE places (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id        uuid NOT NULL REFERENCES users,
    label          text NOT NULL CHECK (label <> ''),
    lat            latitude NOT NULL,
    lng            longitude NOT NULL,
    address_text   text NOT NULL,
    landmark       text,
    ghana_post_gps text,
    photo_url      text,
    is_default     boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON places (user_id);
CREATE UNIQUE INDEX places_one_default ON places (user_id) WHERE is_default;
