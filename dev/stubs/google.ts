/** Google's certificate endpoint, and ID tokens signed with the matching key. */
import {createPrivateKey, randomUUID} from 'node:crypto';

import {Hono} from 'hono';
import {SignJWT} from 'jose';
import {generate} from 'selfsigned';

import seed from '../seed.json';

const CLIENT_ID = 'dev-client-id';
const KEY_ID = 'dev-key';

const signingCredentials = generate(
  [{name: 'commonName', value: 'Pinstead development'}],
  {keySize: 2048, algorithm: 'sha256'},
);

export const googleRoutes = new Hono();

googleRoutes.get('/certs', async context =>
  context.json({[KEY_ID]: (await signingCredentials).cert}),
);

googleRoutes.post('/id-tokens', async context => {
  const {subject, email, displayName} = seed.googleAccount;
  const idToken = await new SignJWT({
    email,
    email_verified: true,
    name: displayName,
    given_name: displayName,
  })
    .setProtectedHeader({alg: 'RS256', kid: KEY_ID})
    .setIssuer('https://accounts.google.com')
    .setAudience(CLIENT_ID)
    .setSubject(subject)
    .setJti(randomUUID())
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(createPrivateKey((await signingCredentials).private));
  return context.json({idToken});
});
