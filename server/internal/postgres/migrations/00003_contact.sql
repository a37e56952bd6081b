-- +goose Up
CREATE SCHEMA contact;

-- Also the mail outbox: the worker sends every row whose mailed_at is null.
CREATE TABLE contact.messages (
    id uuid PRIMARY KEY,
    category text NOT NULL,
    body text NOT NULL,
    reply_address text,
    app_version text NOT NULL,
    sent_at timestamptz(3) NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    mailed_at timestamptz
);
CREATE INDEX ON contact.messages (received_at) WHERE mailed_at IS NULL;
