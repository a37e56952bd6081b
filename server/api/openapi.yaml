openapi: 3.0.3
info:
  title: Dobotore API
  version: 1.0.0
  description: |
    Anonymous answer rates, contact messages and each user's private study data.

    Optional fields are omitted, never null, and unknown fields are invalid. Empty lists are `[]`.
    Every time, in requests and responses, is RFC 3339 in UTC with exactly three fraction digits,
    so times can be compared as strings. The server never compares a device's times with its own
    clock or with each other, except to merge two versions of a record: a device with a wrong
    clock still syncs.
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable and migrated
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /v1/answers:
    post:
      operationId: contributeAnswer
      summary: Count one anonymous answer
      description: |
        Only the first answer of an install to a question is counted, so a retry is safe.
        The app drops a contribution on any 4xx, so this route throttles with 503, not 429.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnswerContribution' }
      responses:
        '204': { description: The answer is counted now or was counted before. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /v1/rates:
    get:
      operationId: listRates
      summary: List the rates of all questions that have answers
      description: Supports gzip and `If-None-Match`. A question that is absent has no answers.
      responses:
        '200':
          description: The rates, ordered by question id.
          headers:
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AggregateRateList' }
        '304': { description: The rates match the ETag in `If-None-Match`. }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /v1/rates/{questionId}:
    get:
      operationId: getRate
      summary: Get the rate of one question
      parameters:
        - name: questionId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/QuestionId' }
      responses:
        '200':
          description: The rate. An unanswered question has zeros.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AggregateRate' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /v1/contact:
    post:
      operationId: sendContactMessage
      summary: Store a message for the developer
      description: Idempotent by `id`. The first message stored under an id stays.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactMessage' }
      responses:
        '202': { description: The message is stored and will be mailed. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /v1/sync:
    get:
      operationId: pullRecords
      summary: Get one page of the records that changed after a cursor
      security: [{ bearerAuth: [] }]
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omitted or empty on the first pull.
          allowEmptyValue: true
          schema: { type: string }
      responses:
        '200':
          description: A page. Pull again with its cursor while `hasMore` is true.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPullResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/CursorExpired' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
    put:
      operationId: pushRecords
      summary: Merge a batch of records
      description: |
        A batch has at most 500 records in all and at most 8 MiB; after a 413, send a smaller one.
        An invalid record is listed in `rejectedRecords` and does not block the rest.
        A key may appear twice. Any status other than 200 acknowledges nothing, and a retry is safe.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncPushRequest' }
      responses:
        '200':
          description: Every record that is not listed is merged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPushResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/GenerationMismatch' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '507': { $ref: '#/components/responses/RecordLimitExceeded' }
    delete:
      operationId: deleteRecords
      summary: Delete all of the user's records and increment the generation
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The records are deleted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncDeleteResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /v1/sync/events:
    get:
      operationId: streamSyncEvents
      summary: Open a WebSocket that signals changes to the user's records
      description: |
        Messages are JSON text frames and carry no study data.

        1. Within 10 seconds the client sends a `SyncAuthenticateMessage`:
           `{"type":"authenticate","token":"<access token>"}`. It sends nothing else.
        2. The server sends the `SyncEvent` `{"type":"ready"}` once the subscription is active.
           The client pulls, since it may have missed changes while disconnected.
        3. The server sends `{"type":"changed"}` after a write or deletion by any of the user's
           devices, this one included, and after it reconnects to the database. The client pulls.
           Changes close together may share one event.

        The server pings every 30 seconds and drops a connection that has not answered for 75.

        | Close code | Cause | Client action |
        |---|---|---|
        | 1001 | The server is shutting down | Reconnect with backoff |
        | 1009 | A message is over 16 KiB | None; it is a client bug |
        | 1013 | The identity provider is unreachable | Reconnect with backoff |
        | 4400 | A message is not the one described above | None; it is a client bug |
        | 4401 | The token is invalid or has now expired | Refresh the token, then reconnect |
        | 4408 | No message arrived within 10 seconds | Reconnect with backoff |
        | 4429 | The user already has 20 connections to this instance | Reconnect with backoff |
      responses:
        '101': { description: The WebSocket is open. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403': { description: The `Origin` header is neither this server nor an allowed origin. }
        '429': { $ref: '#/components/responses/RateLimited' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: An access token from the OpenID Connect provider, issued for the API's audience.
  responses:
    Healthy:
      description: The check passed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
    InvalidRequest:
      description: The request is malformed. The message names the field.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    Unauthorized:
      description: The Bearer token is missing, invalid or expired.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    GenerationMismatch:
      description: The generation is not current. Pull first.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    CursorExpired:
      description: The cursor is from another epoch or ahead of the server. Pull without one.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    PayloadTooLarge:
      description: The body has too many bytes or records.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    UnsupportedMediaType:
      description: The content type is not `application/json`.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    RateLimited:
      description: Too many requests.
      headers:
        Retry-After: { description: Seconds to wait., schema: { type: integer } }
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    Unavailable:
      description: A temporary failure. The same request can be sent again later.
      headers:
        Retry-After: { description: Seconds to wait., schema: { type: integer } }
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    RecordLimitExceeded:
      description: The batch would take the user over the record limit. Nothing is stored.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
  schemas:
    Uuid:
      type: string
      description: A UUID of any version, in lower case.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: RFC 3339 in UTC with three fraction digits, as `Date.toISOString` writes it.
      pattern: '^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$'
      example: '2026-10-25T01:30:00.000Z'
      x-go-type: MillisecondTime
    LocalDate:
      type: string
      description: A calendar date in the device's time zone.
      pattern: '^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$'
      example: '2026-10-25'
    ExamId:
      type: string
      pattern: '^R[1-9][0-9]?-[12]$'
      example: R5-2
    QuestionId:
      type: string
      description: |
        Reiwa year, sitting and number. The answer and rate routes also require a year from 3 to
        the current Reiwa year and a number from 1 to 99. Sync accepts any id of this form.
      pattern: '^R[1-9][0-9]?-[12]-[0-9]{3}$'
      example: R5-2-014
    Count:
      type: integer
      minimum: 0
      maximum: 2147483647
    Generation:
      type: integer
      description: The number of times that the user's study data was deleted. It starts at 0.
      minimum: 0
      maximum: 2147483647
    AppVersion:
      type: string
      description: 1 to 64 printable ASCII characters.
      pattern: '^[ -~]{1,64}$'
      example: 1.0.0
    StudyMode:
      type: string
      enum: [practice, drill, review, mission, simulator]
    Field:
      type: string
      enum: [generalCivil, specialisedCivil, regulations, commonEngineering, constructionManagement]
    SessionStatus:
      type: string
      enum: [active, submitted, abandoned]
    MissionStatus:
      type: string
      enum: [pending, done]
    ContactCategory:
      type: string
      enum: [question, bug, billing, other]
    AnswerRecord:
      type: object
      description: Merged by `id`. The stored record stays.
      additionalProperties: false
      required: [id, sessionId, questionId, chosenIndex, correct, mode, answeredAt, durationSec]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        questionId: { $ref: '#/components/schemas/QuestionId' }
        chosenIndex:
          type: integer
          description: Null for a blank in the simulator.
          nullable: true
          minimum: 0
          maximum: 3
        correct: { type: boolean }
        mode: { $ref: '#/components/schemas/StudyMode' }
        answeredAt: { $ref: '#/components/schemas/Timestamp' }
        durationSec: { $ref: '#/components/schemas/Count' }
    QuestionState:
      type: object
      description: |
        Merged by `questionId`. The latest `updatedAt` wins, and the stored record wins a tie.
        Whichever wins, `bookmarked` follows the latest `bookmarkUpdatedAt` (the stored one on a
        tie) and `reviewRemovedAt` is the maximum.
      additionalProperties: false
      required:
        - questionId
        - attempts
        - correctCount
        - lastCorrect
        - bookmarked
        - inReview
        - reviewStreak
        - updatedAt
      properties:
        questionId: { $ref: '#/components/schemas/QuestionId' }
        attempts: { $ref: '#/components/schemas/Count' }
        correctCount: { $ref: '#/components/schemas/Count' }
        lastCorrect: { type: boolean }
        bookmarked: { type: boolean }
        inReview: { type: boolean }
        reviewStreak: { $ref: '#/components/schemas/Count' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        bookmarkUpdatedAt: { $ref: '#/components/schemas/Timestamp' }
        reviewRemovedAt: { $ref: '#/components/schemas/Timestamp' }
    SessionResponse:
      type: object
      description: A selection. `firstSelectedAt` is absent when `chosenIndex` is null.
      additionalProperties: false
      required: [questionId, chosenIndex, durationSec]
      properties:
        questionId: { $ref: '#/components/schemas/QuestionId' }
        chosenIndex: { type: integer, nullable: true, minimum: 0, maximum: 3 }
        firstSelectedAt: { $ref: '#/components/schemas/Timestamp' }
        durationSec: { $ref: '#/components/schemas/Count' }
    Session:
      type: object
      description: |
        Merged by `id`. `submitted` wins over `abandoned`, which wins over `active`.
        Then the latest `updatedAt` wins, and the stored record wins a tie.
      additionalProperties: false
      required:
        - id
        - mode
        - questionIds
        - currentIndex
        - flags
        - responses
        - startedAt
        - status
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        mode: { $ref: '#/components/schemas/StudyMode' }
        examId: { $ref: '#/components/schemas/ExamId' }
        field: { $ref: '#/components/schemas/Field' }
        questionIds:
          type: array
          minItems: 1
          maxItems: 2000
          items: { $ref: '#/components/schemas/QuestionId' }
        currentIndex: { type: integer, minimum: 0, maximum: 2000 }
        flags:
          type: array
          description: The ids of the flagged questions.
          maxItems: 2000
          items: { $ref: '#/components/schemas/QuestionId' }
        responses:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/SessionResponse' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        deadlineAt: { $ref: '#/components/schemas/Timestamp' }
        status: { $ref: '#/components/schemas/SessionStatus' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    DailyMission:
      type: object
      description: |
        Merged by `date`. The first stored question list stays. Progress is accepted only with
        that list, and never decreases.
      additionalProperties: false
      required: [date, questionIds, completedCount, status]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        questionIds:
          type: array
          minItems: 10
          maxItems: 10
          items: { $ref: '#/components/schemas/QuestionId' }
        completedCount: { type: integer, minimum: 0, maximum: 10 }
        status: { $ref: '#/components/schemas/MissionStatus' }
    SyncPullResponse:
      type: object
      description: '`deletedAt` is the server time of the latest deletion, if there was one.'
      required:
        - cursor
        - hasMore
        - generation
        - answerRecords
        - questionStates
        - sessions
        - dailyMissions
      properties:
        cursor: { type: string, description: Opaque. }
        hasMore: { type: boolean }
        generation: { $ref: '#/components/schemas/Generation' }
        deletedAt: { $ref: '#/components/schemas/Timestamp' }
        answerRecords: { type: array, items: { $ref: '#/components/schemas/AnswerRecord' } }
        questionStates: { type: array, items: { $ref: '#/components/schemas/QuestionState' } }
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }
        dailyMissions: { type: array, items: { $ref: '#/components/schemas/DailyMission' } }
    SyncPushRequest:
      type: object
      additionalProperties: false
      required: [generation, answerRecords, questionStates, sessions, dailyMissions]
      properties:
        generation: { $ref: '#/components/schemas/Generation' }
        answerRecords: { type: array, items: { $ref: '#/components/schemas/AnswerRecord' } }
        questionStates: { type: array, items: { $ref: '#/components/schemas/QuestionState' } }
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }
        dailyMissions: { type: array, items: { $ref: '#/components/schemas/DailyMission' } }
    SyncPushResponse:
      type: object
      required: [rejectedRecords]
      properties:
        rejectedRecords: { type: array, items: { $ref: '#/components/schemas/RejectedRecord' } }
    RejectedRecord:
      type: object
      required: [key, reason]
      properties:
        key:
          type: string
          description: |
            The record's `id`, `questionId` or `date` as it was sent.
            For a record without one, its position, such as `sessions[3]`.
        reason: { type: string }
    SyncDeleteResponse:
      type: object
      required: [generation]
      properties:
        generation: { $ref: '#/components/schemas/Generation' }
    SyncAuthenticateMessage:
      type: object
      description: The client's only WebSocket message.
      additionalProperties: false
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    SyncEvent:
      type: object
      description: A WebSocket message from the server.
      required: [type]
      properties:
        type: { type: string, enum: [ready, changed] }
    AnswerContribution:
      type: object
      additionalProperties: false
      required: [installId, questionId, chosenIndex, correct, appVersion]
      properties:
        installId: { $ref: '#/components/schemas/Uuid' }
        questionId: { $ref: '#/components/schemas/QuestionId' }
        chosenIndex: { type: integer, minimum: 0, maximum: 3 }
        correct: { type: boolean }
        appVersion: { $ref: '#/components/schemas/AppVersion' }
    AggregateRate:
      type: object
      required: [questionId, total, correct, choiceCounts]
      properties:
        questionId: { $ref: '#/components/schemas/QuestionId' }
        total: { type: integer, format: int64 }
        correct: { type: integer, format: int64 }
        choiceCounts:
          type: array
          minItems: 4
          maxItems: 4
          items: { type: integer, format: int64 }
    AggregateRateList:
      type: object
      required: [rates]
      properties:
        rates: { type: array, items: { $ref: '#/components/schemas/AggregateRate' } }
    ContactMessage:
      type: object
      additionalProperties: false
      required: [id, category, body, appVersion, sentAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ContactCategory' }
        body:
          type: string
          description: 1 to 2000 code points after trimming as `String.trim` does, without NUL.
        replyAddress:
          type: string
          description: Text on both sides of one `@`, without white space or control characters.
          maxLength: 254
        appVersion: { $ref: '#/components/schemas/AppVersion' }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - not_found
        - method_not_allowed
        - generation_mismatch
        - cursor_expired
        - payload_too_large
        - unsupported_media_type
        - rate_limited
        - internal_error
        - unavailable
        - record_limit_exceeded
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English for developers. }
