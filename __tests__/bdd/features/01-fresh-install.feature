Feature: 1. Fresh install

  Scenario: Every sitting is listed and nothing is answered
    Given I am a free user on a new phone
    Then Home on the phone shows only the empty prompt
    When I tap "演習"
    Then the years are listed from the newest down to Reiwa 3
    And both sittings of every year show 0 answered
