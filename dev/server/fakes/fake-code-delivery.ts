import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listenOnLoopback } from "../listen";
import type { FakeServer } from "./fake-server";

const GATEWAY_TOKEN = "fake-sms-token";

/** An SMTP server and an SMS gateway with one inbox. */
export interface FakeCodeDelivery extends FakeServer {
	/** The latest code by email address or E.164 number. */
	codesByRecipient: Map<string, string>;
	/** Delivery to these recipients is refused. */
	rejectedRecipients: Set<string>;
	onCode?(recipient: string, code: string): void;
}

export async function startFakeCodeDelivery(): Promise<FakeCodeDelivery> {
	/** Returns whether the message is accepted. */
	function receiveMessage(recipient: string, text: string): boolean {
		const code = /\d{6}/.exec(text)?.[0];
		if (!code || fake.rejectedRecipients.has(recipient)) return false;
		fake.codesByRecipient.set(recipient, code);
		fake.onCode?.(recipient, code);
		return true;
	}

	const smtpServer = new SMTPServer({
		disabledCommands: ["STARTTLS", "AUTH"],
		disableReverseLookup: true,
		async onData(stream, session, finishMessage) {
			const { text = "" } = await simpleParser(stream);
			const isAccepted = session.envelope.rcptTo.every(({ address }) => receiveMessage(address, text));
			finishMessage(isAccepted ? null : new Error("Mailbox unavailable"));
		},
	}).listen(0, "127.0.0.1");
	await once(smtpServer, "listening");

	const smsGateway = await listenOnLoopback(
		express().post("/", express.json(), (request, response) => {
			if (request.get("Authorization") !== `Bearer ${GATEWAY_TOKEN}`) response.sendStatus(401);
			else response.sendStatus(receiveMessage(request.body.to, request.body.text) ? 202 : 422);
		}),
	);

	const fake: FakeCodeDelivery = {
		codesByRecipient: new Map(),
		rejectedRecipients: new Set(),
		environment: {
			SMTP_URL: `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}`,
			SMTP_FROM: "Tern <codes@tern.test>",
			SMS_GATEWAY_URL: smsGateway.url,
			SMS_GATEWAY_TOKEN: GATEWAY_TOKEN,
		},
		stop() {
			smtpServer.close();
			smsGateway.stop();
		},
	};
	return fake;
}
