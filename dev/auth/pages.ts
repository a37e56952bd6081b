import { PALETTES, type Palette } from '../../src/shared/ui/theme/palette';
import { TEST_LOGINS } from './testLogins';

function formatColorVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([token, color]) => `--${token}: ${color};`)
    .join(' ');
}

const STYLES = `
  :root { color-scheme: light dark; ${formatColorVariables(PALETTES.light)} }
  @media (prefers-color-scheme: dark) {
    :root { ${formatColorVariables(PALETTES.dark)} }
  }
  body {
    max-width: 360px; margin: 0 auto; padding: 48px 20px;
    font: 16px/1.7 system-ui, sans-serif;
    color: var(--foreground); background: var(--background);
  }
  h1 { margin: 8px 0; font-size: 24px; }
  p { margin: 0 0 24px; color: var(--muted-foreground); }
  small {
    padding: 4px 8px; border-radius: 6px; font-weight: bold;
    color: var(--warning); background: var(--warning-surface);
  }
  form { display: grid; gap: 12px; }
  button {
    min-height: 56px; border: 0; border-radius: 12px; cursor: pointer;
    font: inherit; font-weight: bold;
    color: var(--primary-foreground); background: var(--primary);
  }
  button:active { opacity: 0.7; }
  button.cancel { color: var(--primary); background: none; }
`;

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="ja">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>${STYLES}</style>
  <small>開発用</small>
  <h1>${title}</h1>
  ${body}
</html>`;
}

export function renderLoginPage(interactionPath: string): string {
  const buttons = TEST_LOGINS.map(
    ({ subject, name }) =>
      `<button formaction="${interactionPath}/${subject}">${name}でログイン</button>`,
  );
  return renderPage(
    'ドボトレにログイン',
    `<p>テスト用のアカウントを選んでください。</p>
    <form method="post">
      ${buttons.join('')}
      <button class="cancel" formaction="${interactionPath}/cancel">キャンセル</button>
    </form>`,
  );
}

export function renderAccountPage(): string {
  return renderPage(
    'アカウントの管理',
    '<p>公開版では、ここで認証サービスのアカウント削除ページが開きます。テスト用のアカウントは削除できません。</p>',
  );
}
