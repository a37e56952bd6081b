Feature: 3. The review list is behind the paywall

  Scenario: A free user sees review content only after buying
    Given I am a free user on a new phone
    And I have answered "wrong" in "令和5年度 後期"
    When I tap "復習リスト"
    Then the paywall opens on its description of the review list
    And no review content is shown
    When I tap "戻る"
    And I tap "復習リスト"
    Then no review content is shown
    When I buy "買い切りプラン"
    Then the Wrong tab lists only "R5-2-001", with a streak of 0
