Feature: 5. Contribution is off

  Scenario: Rates are shown and no answer is sent
    Given the server is running
    And other users have contributed these answers:
      | questionId | correctCount | wrongCount |
      | R5-2-001   | 18           | 2          |
      | R5-2-002   | 16           | 4          |
      | R5-2-003   | 14           | 6          |
      | R5-2-004   | 12           | 8          |
      | R5-2-005   | 5            | 20         |
    And I am a free user on a new phone
    And I start practising "令和5年度 後期"
    When I confirm a correct choice
    Then the everyone's-rate is 90% of 20 answers
    When I confirm a wrong choice on the next question
    Then the everyone's-rate is 80% of 20 answers
    When I confirm a correct choice on the next question
    Then the everyone's-rate is 70% of 20 answers
    When I confirm a wrong choice on the next question
    Then the everyone's-rate is 60% of 20 answers
    When I confirm a correct choice on the next question
    Then the everyone's-rate is 20% of 25 answers
    And the server has received only requests for rates

    # Answers are sent in order, so one that was still pending would arrive before this one.
    When I tap "中断する"
    And I turn contribution on
    And I have answered "correct" in "令和3年度 前期"
    Then the server has received exactly these answers from me:
      | questionId | result  |
      | R3-1-001   | correct |
