-- +goose Up
CREATE SCHEMA study;

-- One row. Every cursor holds the epoch, so a new value invalidates them all.
CREATE TABLE study.sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch bigint NOT NULL DEFAULT 1 + floor(random() * 2 ^ 52)
);
INSERT INTO study.sync_epoch DEFAULT VALUES;

CREATE TABLE study.users (
    id uuid PRIMARY KEY,
    revision bigint NOT NULL DEFAULT 0,
    generation integer NOT NULL DEFAULT 0,
    record_count integer NOT NULL DEFAULT 0,
    records_deleted_at timestamptz(3)
);

CREATE TABLE study.answer_records (
    user_id uuid NOT NULL REFERENCES study.users ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    session_id uuid NOT NULL,
    answered_at timestamptz(3) NOT NULL,
    duration_sec integer NOT NULL,
    chosen_index smallint CHECK (chosen_index BETWEEN 0 AND 3),
    correct boolean NOT NULL,
    question_id text NOT NULL,
    mode text NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON study.answer_records (user_id, revision);

CREATE TABLE study.question_states (
    user_id uuid NOT NULL REFERENCES study.users ON DELETE CASCADE,
    question_id text NOT NULL,
    revision bigint NOT NULL,
    attempts integer NOT NULL,
    correct_count integer NOT NULL,
    last_correct boolean NOT NULL,
    bookmarked boolean NOT NULL,
    in_review boolean NOT NULL,
    review_streak integer NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    bookmark_updated_at timestamptz(3),
    review_removed_at timestamptz(3),
    PRIMARY KEY (user_id, question_id)
);
CREATE INDEX ON study.question_states (user_id, revision);

CREATE TABLE study.sessions (
    user_id uuid NOT NULL REFERENCES study.users ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    mode text NOT NULL,
    exam_id text,
    field text,
    question_ids jsonb NOT NULL,
    current_index integer NOT NULL,
    flags jsonb NOT NULL,
    responses jsonb NOT NULL,
    started_at timestamptz(3) NOT NULL,
    deadline_at timestamptz(3),
    status text NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    -- The approximate JSON size in units of one answer record. It bounds the size of a pulled page.
    page_weight integer NOT NULL GENERATED ALWAYS AS (
        2 + jsonb_array_length(responses) / 2
          + (jsonb_array_length(question_ids) + jsonb_array_length(flags)) / 20
    ) STORED,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON study.sessions (user_id, revision);

CREATE TABLE study.daily_missions (
    user_id uuid NOT NULL REFERENCES study.users ON DELETE CASCADE,
    date text NOT NULL,
    revision bigint NOT NULL,
    question_ids jsonb NOT NULL,
    completed_count integer NOT NULL,
    status text NOT NULL,
    PRIMARY KEY (user_id, date)
);
CREATE INDEX ON study.daily_missions (user_id, revision);
