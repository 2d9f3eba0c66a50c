import { Hono } from 'hono';
import { html } from 'hono/html';
import { counted } from '@/config/counted';
import type { Backend } from '../Backend';
import { dismissReports, listReportedTakes, removeTake, type ReportedTake } from '../hosting/reports';
import { listenPath } from '../hosting/takes';
import { timeOf } from '../site/format';
import { player } from '../site/player';
import { askFirst, type DeskEnv } from './deskLayout';
import { reportPath, REPORTS_PATH } from './paths';

const REMOVAL = html`<p>
    Its audio is deleted and its owner cannot put the same sound online again. This cannot be undone.
  </p>
  <button class="button danger">Remove this recording</button>`;

const reportedRow = ({ take, reports, reportCount, latestAt }: ReportedTake) =>
  html`<li>
    <div class="stack tight">
      <h2 class="item"><a href="${listenPath(take.id)}">${take.title}</a></h2>
      <p class="small muted">${take.name} · ${take.email} · ${counted(reportCount, 'report')}</p>
    </div>
    ${player(take, `${listenPath(take.id)}/audio`)}
    <div class="row asks">
      <form method="post" action="${reportPath(take.id)}/dismiss?upTo=${latestAt}">
        <button class="button">Keep it</button>
      </form>
      ${askFirst('Remove', `${reportPath(take.id)}/remove`, REMOVAL)}
    </div>
    <div class="full panel stack">
      ${reports.map(
        ({ reason, details, createdAt }) =>
          html`<div>
            <p class="item">${reason}</p>
            <p class="typed">${details}</p>
            <p class="small muted">${timeOf(createdAt)}</p>
          </div>`,
      )}
    </div>
  </li>`;

const reportList = (reported: ReportedTake[]) =>
  html`<h1>Reports</h1>
    ${
      reported.length > 0
        ? html`<ul class="rows sounds">
            ${reported.map(reportedRow)}
          </ul>`
        : html`<p class="empty">
            Nothing is reported. To remove a recording yourself, report it from its listen page.
          </p>`
    }`;

export const reportRoutes = (backend: Backend) =>
  new Hono<DeskEnv>()
    .get(REPORTS_PATH, async (c) =>
      c.html(c.var.page('Reports', reportList(await listReportedTakes(backend.db)))),
    )
    .post(`${reportPath(':id')}/dismiss`, async (c) => {
      await dismissReports(backend.db, c.req.param('id'), c.req.query('upTo'));
      return c.redirect(REPORTS_PATH, 303);
    })
    .post(`${reportPath(':id')}/remove`, async (c) => {
      await removeTake(backend, c.req.param('id'));
      return c.redirect(REPORTS_PATH, 303);
    });
