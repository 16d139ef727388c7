-- +goose Up
-- A sender locks its chat's row to take the next sequence, so messages commit in sequence order without gaps.
CREATE TABLE chats (
    booking_id       uuid PRIMARY KEY REFERENCES bookings,
    last_sequence    integer NOT NULL,
    alerted_sequence integer NOT NULL DEFAULT 0,
    -- Set while messages after alerted_sequence await their alert.
    alert_due_at     timestamptz
);
CREATE INDEX ON chats (alert_due_at) WHERE alert_due_at IS NOT NULL;

CREATE TABLE messages (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    booking_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    sequence   integer NOT NULL,
    sender_id  uuid NOT NULL REFERENCES users,
    request_id text,
    text       text,
    image_url  text,
    sent_at    timestamptz NOT NULL,
    UNIQUE (booking_id, sequence),
    CONSTRAINT messages_one_per_request UNIQUE (sender_id, booking_id, request_id),
    CONSTRAINT messages_have_content CHECK (num_nonnulls(text, image_url) > 0)
);
CREATE INDEX ON messages (image_url) WHERE image_url IS NOT NULL;

-- A marker belongs to a user and not to a role, so the next driver of a moved offer starts with none.
CREATE TABLE read_markers (
    user_id    uuid NOT NULL REFERENCES users,
    booking_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    sequence   integer NOT NULL,
    PRIMARY KEY (booking_id, user_id)
);
CREATE INDEX ON read_markers (user_id);

CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence        bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id         uuid NOT NULL REFERENCES users,
    type            text NOT NULL,
    title           text NOT NULL,
    body            text NOT NULL,
    booking_id      uuid REFERENCES bookings,
    payment_id      uuid REFERENCES payments,
    subscription_id uuid REFERENCES subscriptions ON DELETE SET NULL,
    is_read         boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (subscription_id) WHERE subscription_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_one_per_chat ON notifications (booking_id, user_id) WHERE type = 'message_received';

-- A user without a row has every category enabled.
CREATE TABLE notification_settings (
    user_id              uuid PRIMARY KEY REFERENCES users,
    booking_updates      boolean NOT NULL,
    chat_messages        boolean NOT NULL,
    payment_updates      boolean NOT NULL,
    subscription_updates boolean NOT NULL
);

-- A token ends with its session, so a phone gets no alert for a user who has signed out on it.
CREATE TABLE device_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX ON device_tokens (session_id);

CREATE TABLE push_outbox (
    notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON push_outbox (next_attempt_at);

-- The route of a live job. A row is deleted soon after its job ends, because it holds the driver's positions.
CREATE TABLE tracking_states (
    booking_id       uuid PRIMARY KEY REFERENCES bookings,
    -- The booking status that the route was computed for.
    route_status     text NOT NULL,
    route_updated_at timestamptz NOT NULL,
    polyline         text NOT NULL,
    distance_meters  integer NOT NULL,
    eta_minutes      integer NOT NULL,
    is_nearby_sent   boolean NOT NULL DEFAULT false
);

-- A running replica renews its row and deletes it at shutdown, so an expired row means a crash.
CREATE TABLE replicas (
    id         uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
