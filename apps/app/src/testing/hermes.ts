// Takes away what Hermes lacks, so that a library which needs it fails here as it would on a phone.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) {
    delete Intl[name];
  }
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Promise.try;
delete RegExp.escape;
for (const name of ['crypto', 'WebAssembly']) delete globalThis[name];
