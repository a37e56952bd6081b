interface TestLogin {
  subject: string;
  name: string;
}

/** The local provider's accounts. They have no password: its login page has a button for each. */
export const TEST_LOGINS: TestLogin[] = [
  { subject: 'taro', name: '土木 太郎' },
  { subject: 'hanako', name: '現場 花子' },
];

export function findTestLogin(subject: string): TestLogin | undefined {
  return TEST_LOGINS.find(login => login.subject === subject);
}
