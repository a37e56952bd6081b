Feature: 11. Deleting the study data

  Scenario: Progress returns to zero on both devices
    Given the server is running
    And I am a free user on a new tablet
    And I sign in
    And I have answered "correct, correct" in "令和3年度 前期"
    And I tap "ホーム"
    And my cloud database has 2 answers
    And I am a free user on a new phone
    And I sign in
    And I have answered "correct, wrong" in "令和5年度 後期"
    And I tap "ホーム"
    And Home on the phone shows 4 answered questions
    And Home on the tablet shows 4 answered questions
    And my cloud database has 4 answers
    When I delete my study data and confirm
    Then Home on the phone shows only the empty prompt
    And Home on the tablet shows only the empty prompt
    When I tap "演習"
    Then both sittings of every year show 0 answered
    When I relaunch the app on the tablet
    And I sync manually
    And I tap "演習"
    Then both sittings of every year show 0 answered
    And my cloud database is empty
