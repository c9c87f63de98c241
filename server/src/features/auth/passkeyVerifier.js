import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';

// Android reports the SHA-256 hash of the app's signing certificate as the origin.
function toAndroidOrigin(fingerprint) {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

async function verifyRegistration(expectations, passkey) {
  if (passkey) {
    return null;
  }
  const { verified, registrationInfo } = await verifyRegistrationResponse(expectations);
  const isValid = verified && registrationInfo.credential.id === expectations.response.id;
  return isValid ? registrationInfo.credential : null;
}

async function verifyAuthentication(expectations, passkey) {
  if (!passkey) {
    return null;
  }
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations,
    credential: passkey,
  });
  return verified ? { publicKey: passkey.publicKey, counter: authenticationInfo.newCounter } : null;
}

export function createPasskeyVerifier({ publicUrl, androidCertFingerprints }) {
  const rpID = new URL(publicUrl).hostname;
  const expectedOrigin = [publicUrl, ...androidCertFingerprints.map(toAndroidOrigin)];

  return {
    createOptions({ purpose, authSubject, userName }) {
      if (purpose === 'authentication') {
        return generateAuthenticationOptions({ rpID, userVerification: 'required' });
      }
      return generateRegistrationOptions({
        rpID,
        rpName: 'Volea',
        userID: Buffer.from(authSubject, 'base64url'),
        userName,
        userDisplayName: userName,
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
    },

    /**
     * Returns `{ publicKey, counter }`, or null when `credential` does not answer `challenge`.
     * `passkey` is the stored passkey with the credential's id, if there is one.
     */
    async verifyCredential({ credential, challenge, passkey }) {
      const verifyResponse =
        challenge.purpose === 'registration' ? verifyRegistration : verifyAuthentication;
      const expectations = {
        response: credential,
        expectedChallenge: challenge.challenge,
        expectedOrigin,
        expectedRPID: rpID,
      };
      // The library throws for a malformed credential and for a wrong origin, challenge or counter.
      return verifyResponse(expectations, passkey).catch(() => null);
    },
  };
}
