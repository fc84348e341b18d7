import { createNativeServices } from "@/src/services/native-services";
import { startApp } from "@/start-app";
import { getDevApiUrl } from "../api-url";

startApp(createNativeServices(getDevApiUrl()));
