Feature: 4. Leaving the Wrong tab

  Scenario: A question leaves after its second correct review
    Given I am a lifetime Pro user on a new phone
    And I have answered "wrong" in "令和5年度 後期"
    When I tap "復習リスト"
    Then the Wrong tab lists only "R5-2-001", with a streak of 0
    When I review the question correctly
    Then the Wrong tab lists only "R5-2-001", with a streak of 1
    When I review the question correctly
    Then the Wrong tab has 0 questions
    And I see "復習する問題はありません"
