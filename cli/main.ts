#!/usr/bin/env node
import { program } from 'commander';

program
  .name('music-remix')
  .description('Serve the Music Remix app, build packs of loops and render remixes.');

// Each command loads its own code, so that `render` does not wait for the server's libraries.
program
  .command('serve')
  .description('serve the app, a pack and the contest; PORT sets the port')
  .option('--pack <dir>', 'the pack to serve (default: the demo)')
  .option('--phone', 'serve the app alone over HTTPS on the local network, to try tilt in a phone’s browser')
  .action(async (options) => (await import('./commands/serve')).serve(options));

program
  .command('site')
  .description('write the app and a pack as files for any static host')
  .option('--pack <dir>', 'the pack to include (default: the demo)')
  .requiredOption('--out <dir>', 'the folder to write them in')
  .action(async (options) => (await import('./commands/site')).site(options));

program
  .command('pack <source>')
  .description(
    'build a pack of loops from a manifest, or from a folder with a folder of stems for each track',
  )
  .requiredOption('--out <dir>', 'the folder to build it in')
  .option('--artist <name>', 'the artist, for a folder with no manifest')
  .option('--keep-ids', 'let changed loops take the old ones’ place in fans’ remixes')
  .action(async (source, options) => (await import('./commands/pack')).pack(source, options));

program
  .command('render <remix>')
  .description('render a remix, from the app’s Link → Save as a file, to .wav or .flac')
  .requiredOption('--pack <dir>', 'the pack that holds its loops')
  .requiredOption('--out <file>', 'the file to write')
  .action(async (remix, options) => (await import('./commands/render')).render(remix, options));

const operator = program.command('operator').description('manage the contest’s operators');
operator
  .command('add <email>')
  .description('make an operator, and print a one-time link to set their password')
  .action(async (email) => (await import('./commands/operator')).add(email));
operator
  .command('list')
  .description('print every operator’s address')
  .action(async () => (await import('./commands/operator')).list());
operator
  .command('remove <email>')
  .description('shut an operator out of the desk, and leave them a fan’s account')
  .action(async (email) => (await import('./commands/operator')).remove(email));

// npm runs our own scripts in the checkout's root, but people type paths from where they stand.
if (process.env.npm_lifecycle_script?.includes('cli/main.ts')) process.chdir(process.env.INIT_CWD ?? '.');

try {
  await program.parseAsync();
} catch (error) {
  // Not by the console, which `serve` turns into JSON.
  process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
  process.exitCode = 1;
}
