Feature: 8. A bookmark syncs between devices

  Scenario Outline: It appears without any action on a tablet that uses <instance> server instance
    Given the server is running
    And the tablet connects to <instance> server instance
    And I am a lifetime Pro user on a new tablet
    And I sign in
    And I open the empty Saved tab
    And I am a lifetime Pro user on a new phone
    And I sign in
    And I start practising "令和5年度 後期"
    And I confirm a correct choice
    When I bookmark the question
    Then the Saved tab on the tablet lists only "R5-2-001"
    And my cloud database has a bookmark on "R5-2-001"

    Examples:
      | instance |
      | the same |
      | a second |
