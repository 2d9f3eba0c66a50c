import { addOperator as add } from '../../server/accounts/addOperator';
import { PASSWORD_LINK_MS } from '../../server/accounts/createAuth';
import { readSettings } from '../../server/settings';
import { MINUTE_MS } from '../../server/time';

export async function addOperator(email: string): Promise<void> {
  const link = await add(readSettings(process.env), email);
  const minutes = PASSWORD_LINK_MS / MINUTE_MS;
  console.log(
    `${email.trim()} is an operator. This link sets their password, once, within ${minutes} minutes:\n${link}`,
  );
}
