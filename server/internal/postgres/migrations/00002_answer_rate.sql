-- +goose Up
CREATE SCHEMA answer_rate;

-- HMAC(installId, questionId) of every counted answer. Any other column would weaken anonymity.
CREATE TABLE answer_rate.contribution_hashes (
    hash bytea PRIMARY KEY
);

CREATE TABLE answer_rate.counters (
    question_id text COLLATE "C" PRIMARY KEY,
    correct_count bigint NOT NULL,
    choice0_count bigint NOT NULL,
    choice1_count bigint NOT NULL,
    choice2_count bigint NOT NULL,
    choice3_count bigint NOT NULL
);
