import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { api } from '@/services/core/contract/api';
import { addOperator } from '../../accounts/operators';
import { ACCOUNT_PATHS } from '../../accounts/paths';
import { DESK_PATH, entryPath, NEW_CONTEST_PATH, reportPath, REPORTS_PATH } from '../../desk/paths';
import { REPORT_REASONS } from '../../hosting/reports';
import { readSettings } from '../../settings';
import { beginSignIn, newEmail, PASSWORD, readCurrentContest, signInFan, signUpFan } from '../fans';
import { contestFields } from '../operators';
import { createVisitor, locationOf, request } from '../site';
import { expectRefusal } from '../uploads';
import type { Stage } from './stage';

const MARKUP = '"></textarea><img src=x onerror=alert(1)>';

export function privacyCases(stage: Stage) {
  async function deskAddresses() {
    const fan = await signUpFan(stage.server);
    const entry = entryPath((await (await fan.enter(stage.contest)).json()).id);
    const take = reportPath((await (await fan.host()).json()).url.split('/').at(-1));
    const { path } = stage.contest;
    return {
      fan,
      pages: [
        DESK_PATH,
        REPORTS_PATH,
        `${NEW_CONTEST_PATH}?id=${randomUUID()}`,
        path,
        `${path}/edit`,
        `${path}/entries.csv`,
        `${entry}/audio`,
      ],
      forms: [
        NEW_CONTEST_PATH,
        `${path}/edit`,
        `${path}/close`,
        `${path}/delete`,
        `${path}/picture`,
        entry,
        `${take}/remove`,
        `${take}/dismiss`,
      ],
    };
  }

  it('shows nobody another’s entry, even under the same upload id', async () => {
    const [fan, other] = [await signUpFan(stage.server), await signUpFan(stage.server)];
    const entry = await (await fan.enter(stage.contest)).json();
    expect(await other.entries()).toEqual([]);
    const own = await (await other.enter(stage.contest, { uploadId: entry.uploadId, title: 'Mine' })).json();
    expect(own.title).toBe('Mine');
    expect(await fan.entries()).toEqual([entry]);
    expect((await request(stage.server, `/listen/${entry.id}/audio`)).status).toBe(404);
  });

  it('opens the desk to an operator’s cookie only', async () => {
    const { fan, pages, forms } = await deskAddresses();
    const fansBrowser = createVisitor(stage.server);
    await fansBrowser.post(ACCOUNT_PATHS.signIn, { email: fan.email, password: PASSWORD });
    const operatorsApp = await signInFan(stage.server, stage.operator.email);
    const strangers = [createVisitor(stage.server), createVisitor(stage.server, operatorsApp.headers)];

    for (const page of pages) {
      expect((await stage.operator.open(page)).status, page).toBe(200);
      expect((await fansBrowser.open(page)).status, page).toBe(403);
      for (const stranger of strangers)
        expect(await locationOf(stranger.open(page))).toBe(ACCOUNT_PATHS.signIn);
    }
    for (const form of forms) {
      expect((await fansBrowser.post(form)).status, form).toBe(403);
      for (const stranger of strangers) expect((await stranger.post(form)).status, form).toBe(401);
    }
  });

  it('opens the API to a bearer token only', async () => {
    const { tokens } = await signUpFan(stage.server);
    for (const { method, path } of Object.values(api).filter(({ signedIn }) => signedIn)) {
      await expectRefusal(stage.operator.open(path, { method }), 401, 'signInRequired');
      for (const token of ['made-up', tokens.refresh_token]) {
        const headers = { Authorization: `Bearer ${token}` };
        await expectRefusal(request(stage.server, path, { method, headers }), 401, 'signInRequired');
      }
    }
  });

  it('takes no form from another site', async () => {
    const { forms } = await deskAddresses();
    const fields = { ...contestFields(stage.server.now(), { title: 'Forged' }), state: 'shortlisted' };
    for (const form of [...forms, ACCOUNT_PATHS.signIn, ACCOUNT_PATHS.signOut, ACCOUNT_PATHS.consent]) {
      for (const Origin of ['https://elsewhere.example', 'http://127.0.0.1:9', 'null']) {
        expect((await stage.operator.post(form, fields, { Origin })).status, form).toBe(403);
      }
      expect((await stage.operator.open(form, { method: 'POST' })).status, form).toBe(403);
    }
    expect(await readCurrentContest(stage.server)).toMatchObject({
      title: stage.contest.title,
      status: 'open',
    });
  });

  it('keeps markup in titles, names and reasons as text on every page', async () => {
    const { operator, contest, server } = stage;
    const fan = await signUpFan(server, { name: MARKUP });
    const entry = await (await fan.enter(contest, { title: MARKUP })).json();
    const { url } = await (await fan.host({ title: MARKUP })).json();
    await stage.db.deleteFrom('rateLimits').execute();
    await operator.post(`${url}/report`, { reason: REPORT_REASONS[0], details: MARKUP });
    await operator.decide(entry.id, 'rejected', MARKUP);
    await operator.post(
      `${contest.path}/edit`,
      contestFields(server.now(), { title: MARKUP, rules: MARKUP }),
    );

    const answers = [
      ...[DESK_PATH, contest.path, `${contest.path}/edit`, REPORTS_PATH, url, `${url}/report`].map((page) =>
        operator.open(page),
      ),
      createVisitor(server).post(ACCOUNT_PATHS.signIn, { email: MARKUP, password: 'x' }),
    ];
    for (const answer of await Promise.all(answers)) {
      const page = await answer.text();
      expect(page).toContain('&lt;img src=x');
      expect(page).not.toContain('<img src=x');
      expect(answer.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
    }
  });

  it('keeps formulas, commas and quotes as text in the CSV', async () => {
    const fan = await signUpFan(stage.server, { name: '@SUM(A1);=2' });
    const { id } = await (await fan.enter(stage.contest, { title: '=HYPERLINK("x","Zoë")' })).json();
    await stage.operator.decide(id, 'rejected', '-1+1');
    expect(await stage.operator.read(`${stage.contest.path}/entries.csv`)).toContain(
      `\r\n"'=HYPERLINK(""x"",""Zoë"")","'@SUM(A1);=2","${fan.email}","rejected","'-1+1",1,`,
    );
  });

  it('logs each request, and never a token, code, password, address or private link', async () => {
    const fan = await signUpFan(stage.server);
    const { url } = await (await fan.host()).json();
    await request(stage.server, url);
    const { visitor, page, exchange } = await beginSignIn(stage.server);
    const redirect = await locationOf(visitor.post(page, { email: fan.email, password: PASSWORD }));
    await visitor.open(redirect);
    await exchange(redirect);
    await fan.refresh();
    const link = await addOperator(readSettings(stage.server.env), newEmail());
    await visitor.open(link);

    const log = stage.server.logLines.join('');
    expect(log).toContain('"route":"/listen/:id"');
    const secrets = [
      ...[fan.tokens.access_token, fan.tokens.refresh_token, fan.email, PASSWORD, url.split('/').at(-1)],
      ...[new URL(redirect).searchParams.get('code'), new URL(link).searchParams.get('token')],
      stage.operator.cookie().split('=').at(-1),
    ];
    for (const secret of secrets) expect(log).not.toContain(secret);
  });
}
