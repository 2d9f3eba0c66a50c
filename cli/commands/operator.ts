import { LINKS } from '../../server/accounts/links';
import { addOperator, listOperators, removeOperator } from '../../server/accounts/operators';
import { readSettings } from '../../server/settings';
import { MINUTE_MS } from '../../server/time';

export async function add(email: string): Promise<void> {
  const link = await addOperator(readSettings(process.env), email);
  const minutes = LINKS.password.lifeMs / MINUTE_MS;
  console.log(
    `${email.trim()} is an operator. This link sets their password, once, within ${minutes} minutes:\n${link}`,
  );
}

export async function list(): Promise<void> {
  const operators = await listOperators(readSettings(process.env));
  if (operators.length === 0) console.error('There are no operators. Make one with "operator add".');
  for (const { email, hasPassword } of operators)
    console.log(hasPassword ? email : `${email}\t(no password yet)`);
}

export async function remove(email: string): Promise<void> {
  await removeOperator(readSettings(process.env), email);
  console.log(`${email.trim()} is no longer an operator.`);
}
