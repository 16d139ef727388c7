-- +goose Up
-- id is also the gateway's charge reference. docs/payments.md describes the states.
CREATE TABLE payments (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reference         text NOT NULL GENERATED ALWAYS AS (upper(left(id::text, 8))) STORED,
    booking_id        uuid UNIQUE REFERENCES bookings,
    user_id           uuid NOT NULL REFERENCES users,
    purpose           text NOT NULL CHECK (purpose IN ('booking', 'top_up')),
    method            text NOT NULL CHECK (method IN ('wallet', 'momo', 'card', 'cash')),
    amount_ghs        numeric(12, 2) NOT NULL CHECK (amount_ghs >= 0),
    status            text NOT NULL CHECK (status IN ('initiated', 'pending', 'succeeded', 'failed', 'refunded')),
    failure_code      text,
    provider_ref      text,
    phone             text,
    network           text CHECK (network IN ('mtn', 'telecel', 'at')),
    card_brand        text,
    card_last4        text,
    should_save_card  boolean NOT NULL DEFAULT false,
    next_action       jsonb,
    -- The priced request that becomes a booking on success.
    booking_draft     jsonb,
    -- Set only for payments through the gateway. next_poll_at is null once no answer is expected.
    expires_at        timestamptz,
    next_poll_at      timestamptz,
    -- What the gateway reported as collected, which can differ from amount_ghs.
    received_minor    bigint,
    received_currency text,
    -- What went to the wallet after a late or mismatched success.
    credited_ghs      numeric(12, 2) CHECK (credited_ghs > 0),
    created_at        timestamptz NOT NULL DEFAULT now(),
    -- A draft holds an address, so it must not outlive the wait.
    CONSTRAINT payments_draft_only_while_open CHECK (booking_draft IS NULL OR status IN ('initiated', 'pending')),
    CONSTRAINT payments_booked_or_credited CHECK (booking_id IS NULL OR credited_ghs IS NULL)
);
CREATE INDEX ON payments (user_id);
CREATE INDEX payments_unsettled ON payments (user_id) WHERE status IN ('initiated', 'pending') OR next_poll_at IS NOT NULL;
CREATE INDEX ON payments (next_poll_at) WHERE next_poll_at IS NOT NULL;
CREATE INDEX ON payments (expires_at) WHERE expires_at IS NOT NULL AND status IN ('initiated', 'pending');

CREATE TABLE idempotency_keys (
    user_id      uuid NOT NULL REFERENCES users,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    payment_id   uuid NOT NULL REFERENCES payments,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

-- One row per use of a promo code that is reserved or spent. Releasing the use deletes the row.
CREATE TABLE promo_redemptions (
    payment_id uuid PRIMARY KEY REFERENCES payments,
    code       text NOT NULL REFERENCES promo_codes ON UPDATE CASCADE ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users
);
CREATE INDEX ON promo_redemptions (code, user_id);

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
    payment_id    uuid NOT NULL REFERENCES payments,
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON wallet_txns (user_id, sequence);
CREATE UNIQUE INDEX wallet_txns_one_credit_per_payment ON wallet_txns (payment_id) WHERE amount_ghs > 0;

-- +goose StatementBegin
CREATE FUNCTION refuse_wallet_txn_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'wallet_txns is append-only; % is refused', TG_OP;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER wallet_txns_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_txns
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_wallet_txn_change();

CREATE TABLE saved_cards (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id        uuid NOT NULL REFERENCES users,
    brand          text NOT NULL,
    last4          text NOT NULL,
    expiry_month   integer NOT NULL,
    expiry_year    integer NOT NULL,
    provider_token text NOT NULL,
    is_default     boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, brand, last4, expiry_month, expiry_year)
);
CREATE UNIQUE INDEX saved_cards_one_default ON saved_cards (user_id) WHERE is_default;

-- Money that the gateway collected and that bought nothing and reached no wallet.
CREATE VIEW flagged_payments AS
SELECT id, reference, user_id, provider_ref, amount_ghs, received_minor, received_currency, created_at
FROM payments
WHERE status = 'failed' AND received_minor IS NOT NULL AND credited_ghs IS NULL;

CREATE VIEW deleted_account_balances AS
SELECT users.id AS user_id, upper(left(users.id::text, 8)) AS claim_reference, balance_ghs, erased_at
FROM wallets JOIN users ON users.id = wallets.user_id
WHERE erased_at IS NOT NULL AND balance_ghs > 0;
