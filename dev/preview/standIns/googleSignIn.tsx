// A stand-in for Google's account chooser. The dev API's local issuer signs an
// ID token for the chosen account.

import { useEffect, useRef, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { getInitials } from '../../../packages/mobile/src/helpers/text';
import type { GoogleSignIn } from '../../../packages/mobile/src/ports/capabilities';
import './googleSignIn.css';

// Without `hd`, the server does not trust the address and asks for a code.
const ACCOUNTS = [
  {
    name: 'Marina Alves',
    email: 'marina@example.com',
    hd: 'example.com',
    description: 'The sample passenger',
  },
  {
    name: 'Rafael Lima',
    email: 'rafael@example.org',
    hd: 'example.org',
    description: 'A new passenger',
  },
  {
    name: 'Ana Reis',
    email: 'ana@example.net',
    description: 'Must confirm her address with a code',
  },
];

interface AccountChooserProps {
  /** `email` is empty when the chooser was dismissed. */
  onClose: (email: string) => void;
}

function AccountChooser({ onClose }: AccountChooserProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="account-chooser"
      aria-label="Choose an account"
      onClose={event => onClose(event.currentTarget.returnValue)}
    >
      <form method="dialog">
        <h2>Choose an account</h2>
        <p>A local stand-in for Google. Nothing leaves this computer.</p>
        {ACCOUNTS.map(({ name, email, description }) => (
          <button key={email} value={email} className="account">
            <span aria-hidden className="avatar">
              {getInitials(name)}
            </span>
            <span>
              <strong>{name}</strong>
              <small>{email}</small>
              <small>{description}</small>
            </span>
          </button>
        ))}
        <button className="cancel">Cancel</button>
      </form>
    </dialog>
  );
}

async function chooseEmail(): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const email = await new Promise<string>(resolve =>
    root.render(<AccountChooser onClose={resolve} />)
  );
  root.unmount();
  container.remove();
  return email;
}

export const googleSignIn: GoogleSignIn = {
  async requestIdToken() {
    const email = await chooseEmail();
    const account = ACCOUNTS.find(candidate => candidate.email === email);
    if (!account) return null;

    const response = await fetch('/dev-api/google/id-token', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(account),
    });
    const { idToken } = (await response.json()) as { idToken: string };
    return idToken;
  },
};
