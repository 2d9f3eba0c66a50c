// The one script of the server's pages. Without it they still work, with the browser's own player and UTC.
import { startDecisions } from './decisions';
import { startForms } from './forms';
import { startKeyboard } from './keyboard';
import { startPlayers } from './players';
import { startTimes } from './times';

startTimes();
startPlayers();
startForms();
startDecisions();
startKeyboard();
