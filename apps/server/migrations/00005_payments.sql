-- +goose Up
-- id is also the gateway's charge reference.
CREATE TABLE payments (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reference    text NOT NULL GENERATED ALWAYS AS (upper(left(id::text, 8))) STORED,
    booking_id   uuid UNIQUE REFERENCES bookings,
    user_id      uuid NOT NULL REFERENCES users,
    purpose      text NOT NULL CHECK (purpose IN ('booking', 'top_up')),
    method       text NOT NULL CHECK (method IN ('wallet', 'momo', 'card', 'cash')),
    amount_ghs   numeric(12, 2) NOT NULL CHECK (amount_ghs >= 0),
    status       text NOT NULL CHECK (status IN ('initiated', 'pending', 'succeeded', 'failed', 'refunded')),
    failure_code text,
    provider_ref text,
    phone        text,
    network      text CHECK (network IN ('mtn', 'telecel', 'at')),
    created_at   timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON payments (user_id);

CREATE TABLE wallets (
    user_id     uuid PRIMARY KEY REFERENCES users,
    balance_ghs numeric(12, 2) NOT NULL CONSTRAINT wallets_balance_not_negative CHECK (balance_ghs >= 0)
);

CREATE TABLE wallet_txns (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence      bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id       uuid NOT NULL REFERENCES users,
    type          text NOT NULL CHECK (type IN ('topup', 'charge', 'refund')),
    amount_ghs    numeric(12, 2) NOT NULL CHECK (CASE WHEN type = 'charge' THEN amount_ghs < 0 ELSE amount_ghs > 0 END),
    balance_after numeric(12, 2) NOT NULL CHECK (balance_after >= 0),
    payment_id    uuid REFERENCES payments,
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON wallet_txns (user_id, sequence);
CREATE UNIQUE INDEX wallet_txns_one_credit_per_payment ON wallet_txns (payment_id) WHERE amount_ghs > 0;

CREATE TABLE saved_cards (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id        uuid NOT NULL REFERENCES users,
    brand          text NOT NULL,
    last4          text NOT NULL,
    expiry_month   integer NOT NULL,
    expiry_year    integer NOT NULL,
    provider_token text NOT NULL,
    is_default     boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON saved_cards (user_id);
