Feature: 2. Feedback on a wrong answer

  Background:
    Given the server is running

  Scenario: The question has enough answers for a rate
    Given other users have contributed these answers:
      | questionId | correctCount | wrongCount |
      | R5-2-001   | 13           | 7          |
    And I am a free user on a new phone
    And I start practising "令和5年度 後期"
    When I confirm a wrong choice
    Then I see the wrong mark and the correct choice
    And I see the explanation
    And the everyone's-rate is 65% of 20 answers

  Scenario: The question has fewer than 20 answers
    Given other users have contributed these answers:
      | questionId | correctCount | wrongCount |
      | R5-2-001   | 12           | 7          |
    And I am a free user on a new phone
    And I start practising "令和5年度 後期"
    When I confirm a wrong choice
    Then I see the wrong mark and the correct choice
    And I see the explanation
    And I see "まだデータが足りません"
