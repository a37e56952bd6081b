Feature: 7. The simulator's deadline passes in the background

  Background:
    Given the server is running
    And I am a lifetime Pro user on a new phone
    And I turn contribution on
    And I start the simulator for "令和8年度 後期"
    And I select "correct, correct, wrong" in the simulator

  Scenario: The exam is submitted and its blanks are wrong
    When the app returns after 131 minutes in the background
    Then I see "模擬試験の結果"
    And the score is 2 out of 45
    And "R8-2-004" is marked as blank and wrong
    When I tap "終了"
    And I tap "戻る"
    And I tap "復習リスト"
    # The 24 mandatory questions, less the 2 correct ones.
    Then the Wrong tab has 22 questions

  Scenario: Nothing is contributed
    When the app returns after 131 minutes in the background
    Then I see "模擬試験の結果"
    And the server has received only requests for rates

    # Answers are sent in order, so one that was still pending would arrive before this one.
    When I relaunch the app on the phone
    And I have answered "correct" in "令和3年度 前期"
    Then the server has received exactly these answers from me:
      | questionId | result  |
      | R3-1-001   | correct |
