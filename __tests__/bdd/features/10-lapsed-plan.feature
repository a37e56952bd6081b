Feature: 10. A monthly plan lapses

  Scenario: Pro locks, and the history returns on renewal
    Given I am a monthly Pro user on a new phone
    And I have answered "correct, wrong" in "令和5年度 後期"
    And the Pro entries are unlocked
    When I quit the app
    And the store's clock advances by 31 days
    And I relaunch the app on the phone
    Then the Pro entries are locked
    When I tap "復習リスト"
    Then no review content is shown
    When I buy "月額プラン"
    Then the Wrong tab lists only "R5-2-002", with a streak of 0
    When I tap "戻る"
    Then the Pro entries are unlocked
    When I tap "分析"
    Then the accuracy bars are:
      | field    | accuracy | barPercent | hasTooLittleData |
      | 土木一般 | 50%      | 50         | yes              |
