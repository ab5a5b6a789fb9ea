import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../command';
import { parseCommandLine, USAGE } from './commandLine';
import { evaluateEntries } from './evaluateEntries';
import { readManifest } from './manifest';
import { formatJsonOutput, formatReport } from './report';

async function runEvaluation(args: string[]): Promise<void> {
  if (args.includes('--help')) {
    console.log(USAGE);
    return;
  }
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const { manifestPath, outputPath, ...options } = parseCommandLine(args, workingDirectory);
  const results = await evaluateEntries(readManifest(manifestPath), options);

  console.log(formatReport(results));
  if (outputPath !== undefined) {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, formatJsonOutput(results));
  }
}

runCommand(() => runEvaluation(process.argv.slice(2)));
