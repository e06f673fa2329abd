import type {OAuthBrowser} from '../../services/oauthBrowser';

/** Shows the authorization page in a dialog above the preview. */
export function createBrowserOAuthBrowser(): OAuthBrowser {
  const returnUrl = `${window.location.origin}/oauth-return`;
  return {
    returnUrl,
    authorize: authorizeUrl =>
      new Promise(resolve => {
        const dialog = document.createElement('dialog');
        dialog.innerHTML = `
          <form method="dialog"><button>Close browser</button></form>
          <iframe title="Authorization" width="300" height="420" style="border: 0"></iframe>`;
        const iframe = dialog.getElementsByTagName('iframe')[0];
        iframe.addEventListener('load', () => {
          // contentDocument is null while the iframe shows another origin.
          const url = iframe.contentDocument?.URL;
          if (url?.startsWith(returnUrl)) {
            dialog.close(url);
          }
        });
        dialog.addEventListener('close', () => {
          dialog.remove();
          resolve(dialog.returnValue || null);
        });
        iframe.src = authorizeUrl;
        document.body.appendChild(dialog).showModal();
      }),
  };
}
