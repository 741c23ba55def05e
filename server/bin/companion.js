#!/usr/bin/env node
import { program } from 'commander';
import { importFolder } from '../src/infra/importFolder.js';
import { Refusal } from '../src/infra/refusal.js';

program.name('companion').description('The Workplace Companion server and its tools.');
for (const { module } of await importFolder(new URL('./commands/', import.meta.url))) {
  module.define(program);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
