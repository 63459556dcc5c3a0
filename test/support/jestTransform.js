const { transformSync } = require('esbuild');

const ES_MODULE = /^\s*(import|export)[\s{*]/m;

module.exports = {
  process(source, file) {
    if (file.includes('node_modules') && !file.endsWith('.mjs') && !ES_MODULE.test(source))
      return { code: source };
    return transformSync(source, {
      loader: file.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: file,
      sourcemap: true,
    });
  },
};
