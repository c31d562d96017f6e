import escape from 'lodash/escape';

const STYLES = `
  body {
    display: grid; place-items: center; min-height: 100vh; margin: 0;
    background: #00679e; color: #222; font: 16px/1.5 system-ui, sans-serif;
  }
  main {
    box-sizing: border-box; width: min(360px, 100vw - 32px); padding: 24px;
    border-radius: 16px; background: #fff; text-align: center;
    overflow-wrap: anywhere;
  }
  h1 { margin: 0; font-size: 22px; }
  small { display: block; margin-top: 16px; color: #666; }
  select, button {
    width: 100%; min-height: 48px; margin-top: 8px; padding: 0 12px;
    border: 1px solid #767676; border-radius: 8px; background: #fff; font: inherit;
  }
  button {
    border: 0; background: #00679e; color: #fff; font-weight: 600; cursor: pointer;
  }
  button:hover, button:active { background: #00507a; }
`;

function renderPage(title, bodyHtml) {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${STYLES}</style>
      <main>
        <h1>${title}</h1>
        ${bodyHtml}
        <small>Deckle development server</small>
      </main>
    </html>`;
}

function renderAccountOption({loginName, displayName}) {
  const label = escape(`${displayName} (${loginName})`);
  return `<option value="${escape(loginName)}">${label}</option>`;
}

export function renderApprovalPage({clientName, accounts}) {
  return renderPage(
    'Account access',
    `<p><strong>${escape(clientName)}</strong> is asking for access to your account.</p>
    <form method="post">
      <select name="loginName" aria-label="Account">
        ${accounts.map(renderAccountOption).join('')}
      </select>
      <button>Grant access</button>
    </form>`,
  );
}

export function renderConnectedPage() {
  return renderPage('Account connected', '<p>You can close this window.</p>');
}

export function renderExpiredPage() {
  return renderPage(
    'Link expired',
    '<p>Go back to the app and connect again.</p>',
  );
}
