import { z } from "zod";
import { createNativeServices } from "@/src/services/native-services";
import { startApp } from "@/start-app";

const apiUrl = z.url("EXPO_PUBLIC_API_URL must be the server's address").parse(process.env.EXPO_PUBLIC_API_URL);

startApp(createNativeServices(apiUrl));
