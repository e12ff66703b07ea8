// Bundles the Wi-Fi upload page's script: npm run wifi-page
import { writeFileSync } from 'node:fs';
import { bundleScript, SCRIPT_FILE } from './bundle.mjs';

writeFileSync(SCRIPT_FILE, bundleScript());
