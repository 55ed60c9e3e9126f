// Builds what the package ships. npm runs this when it packs the project or installs it from git,
// and also after every install in a checkout, where there is nothing to do.
import { realpathSync } from "node:fs";

import { ROOT, run } from "./run.js";

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const inCheckout = realpathSync(project) === realpathSync(ROOT);

if (!inCheckout || command === "pack" || command === "publish") {
  // To standard error, since programs read the name of the tarball from standard output.
  for (const script of ["install", "build-web", "build-server"]) {
    run(process.execPath, [`scripts/${script}.js`], { stdio: ["ignore", 2, 2] });
  }
}
