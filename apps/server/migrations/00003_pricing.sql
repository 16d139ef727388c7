-- +goose Up
CREATE DOMAIN service_name AS text
    CHECK (VALUE IN ('rubbish', 'contactless', 'supply', 'sewage', 'towing', 'debris', 'cargo'));

CREATE TABLE price_rules (
    service    service_name NOT NULL,
    variant    text NOT NULL,
    base_ghs   numeric(12, 2) NOT NULL CHECK (base_ghs BETWEEN 0 AND 1000000),
    per_km_ghs numeric(12, 2) NOT NULL DEFAULT 0 CHECK (per_km_ghs BETWEEN 0 AND 10000),
    PRIMARY KEY (service, variant),
    CONSTRAINT price_rules_known_variant CHECK (CASE
        WHEN service IN ('rubbish', 'contactless') THEN variant IN ('small', 'large')
        WHEN service = 'supply' THEN variant IN ('sand', 'stone', 'water')
        WHEN service = 'sewage' THEN variant IN ('small', 'medium', 'large')
        WHEN service = 'debris' THEN variant ~ '^(glass|home|construction)_(small|large)$'
        ELSE variant = 'standard'
    END),
    CONSTRAINT price_rules_per_km_needs_a_trip CHECK (per_km_ghs = 0 OR service IN ('towing', 'cargo'))
);

CREATE TABLE promo_codes (
    code           text PRIMARY KEY CHECK (code ~ '^[A-Za-z0-9_-]{1,40}$'),
    percent_off    integer CHECK (percent_off BETWEEN 1 AND 100),
    amount_off_ghs numeric(12, 2) CHECK (amount_off_ghs BETWEEN 0.01 AND 1000000),
    max_uses       integer NOT NULL CHECK (max_uses >= 0),
    used_count     integer NOT NULL DEFAULT 0 CHECK (used_count >= 0),
    per_user_limit integer NOT NULL DEFAULT 1 CHECK (per_user_limit >= 1),
    valid_from     timestamptz NOT NULL DEFAULT now(),
    valid_to       timestamptz NOT NULL,
    services       service_name[] NOT NULL DEFAULT '{}',
    CONSTRAINT promo_codes_has_discount CHECK (num_nonnulls(percent_off, amount_off_ghs) > 0),
    CONSTRAINT promo_codes_within_max_uses CHECK (used_count <= max_uses)
);
CREATE UNIQUE INDEX promo_codes_case_insensitive ON promo_codes (upper(code));
