// Background tasks are defined before any screen, since the system can wake the app without one.
import "./src/runtime/backgroundTasks";
import { registerRootComponent } from "expo";
import { App } from "./App.js";

registerRootComponent(App);
