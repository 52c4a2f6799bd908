// Usage: node runCommand.js NAME [ARGUMENT...]
// Runs cli/NAME.ts where the development dependencies are installed, and its build otherwise.
const [commandName] = process.argv.splice(2, 1);

const typeScriptLoader = await import('tsx/esm/api').catch(error => {
  if (error.code !== 'ERR_MODULE_NOT_FOUND') throw error;
});
typeScriptLoader?.register();
await import(typeScriptLoader ? `./cli/${commandName}.ts` : `./dist/${commandName}.js`);
