import { describe } from 'vitest';
import { accountCases } from './accountCases';
import { deskCases } from './deskCases';
import { entryCases } from './entryCases';
import { hostingCases } from './hostingCases';
import { judgesCases } from './judgesCases';
import { lockoutCases } from './lockoutCases';
import { mailCases } from './mailCases';
import { privacyCases } from './privacyCases';
import { signInCases } from './signInCases';
import { setStage, type Deploy } from './stage';

/** What must hold on every kind of deployment, tried over HTTP as users meet it. */
export function serverSuite(deploy: Deploy) {
  const stage = setStage(deploy);
  describe('signing in', () => signInCases(stage));
  describe('accounts', () => accountCases(stage));
  describe('entries', () => entryCases(stage));
  describe('the desk', () => deskCases(stage));
  describe('several judges', () => judgesCases(stage));
  describe('hosting', () => hostingCases(stage));
  describe('privacy', () => privacyCases(stage));
}

/** What must hold besides where there is mail and a proxy. */
export function publicSuite(deploy: Deploy) {
  const stage = setStage(deploy);
  describe('mail', () => mailCases(stage));
  describe('lockouts', () => lockoutCases(stage));
}
