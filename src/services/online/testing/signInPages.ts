import { newEmail, PASSWORD } from '../../../../server/testing/fans';
import { createVisitor, locationOf } from '../../../../server/testing/site';
import { OAUTH } from '../../core/contract/oauth';
import { answerConsentPage } from './standIn';

/** Goes through a service's sign-in pages as a user would, and gives the address that they end on. */
export async function goThroughSignIn(
  authorizeUrl: string,
  serverUrl: string,
  email = newEmail(),
): Promise<string> {
  if (new URL(authorizeUrl).pathname !== OAUTH.authorizePath) {
    return answerConsentPage(await (await fetch(authorizeUrl)).text());
  }
  const visitor = createVisitor({ url: serverUrl });
  const page = await locationOf(visitor.open(authorizeUrl));
  const known = await visitor.post(page, { email, password: PASSWORD });
  const next = await locationOf(
    known.headers.has('Location')
      ? known
      : visitor.post(page.replace('sign-in', 'sign-up'), { name: 'Test fan', email, password: PASSWORD }),
  );
  return next.includes('/consent') ? locationOf(visitor.post(next, { answer: 'allow' })) : next;
}
