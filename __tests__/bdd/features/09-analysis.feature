Feature: 9. Accuracy per field

  Scenario: Twelve answers across three fields
    Given I am a lifetime Pro user on a new phone
    And I have answered these drills:
      | field    | results                                   |
      | 土木一般 | correct, correct, wrong, correct, correct |
      | 専門土木 | wrong, correct, wrong, wrong              |
      | 法規     | correct, wrong, correct                   |
    When I tap "分析"
    Then the accuracy bars are:
      | field      | accuracy | barPercent | hasTooLittleData |
      | 土木一般   | 80%      | 80         | no               |
      | 専門土木   | 25%      | 25         | yes              |
      | 法規       | 67%      | 67         | yes              |
      | 共通工学   | —        | 0          | yes              |
      | 施工管理法 | —        | 0          | yes              |
