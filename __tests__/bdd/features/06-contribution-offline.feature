Feature: 6. Contribution in airplane mode

  Background:
    Given the server is running
    And I am a free user on a new phone
    And I turn contribution on
    And I turn airplane mode on
    And I have answered "correct, wrong, correct" in "令和5年度 後期"
    And the server has received only requests for rates

  Scenario: The queued answers are sent at the next launch
    When I quit the app
    And I turn airplane mode off
    And I relaunch the app on the phone
    Then the contribution queue becomes empty
    And the server has received exactly these answers from me:
      | questionId | result  |
      | R5-2-001   | correct |
      | R5-2-002   | wrong   |
      | R5-2-003   | correct |

  Scenario: A relaunch does not repeat the answers that a reconnect sent
    When I turn airplane mode off
    Then the contribution queue becomes empty
    When I relaunch the app on the phone
    Then the contribution queue becomes empty
    And the server has received exactly these answers from me:
      | questionId | result  |
      | R5-2-001   | correct |
      | R5-2-002   | wrong   |
      | R5-2-003   | correct |
