const { withMainActivity } = require('expo/config-plugins');

const START = 'super.onCreate(null)';
const FORGET = 'if (savedInstanceState != null) setIntent(android.content.Intent(intent).setType(null))';

/**
 * Android hands an activity that it builds again the intent that first started it, which may be a share. With no type
 * it is none. Only the activity can tell that it is rebuilt, since it passes no saved state on to its listeners.
 */
function forgetOldShare(source) {
  if (!source.includes(START)) throw new Error(`MainActivity no longer calls ${START}`);
  return source.includes(FORGET) ? source : source.replace(START, `${FORGET}\n    ${START}`);
}

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = forgetOldShare(mod.modResults.contents);
    return mod;
  });
