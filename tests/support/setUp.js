// Property tests are seeded, so that a failure repeats.
import { configureGlobal } from "fast-check";

configureGlobal({ seed: 20270106 });
