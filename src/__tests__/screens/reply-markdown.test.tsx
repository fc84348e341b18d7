import { render, screen } from "@testing-library/react-native";
import { ReplyMarkdown } from "@/components/assistant/reply-markdown";

describe("a reply's Markdown", () => {
	it.each(["![Chart](https://example.test/a.png)", "[![Chart](https://example.test/a.png)](https://example.test)"])(
		"shows only the description of the image in %s",
		(markdown) => {
			render(<ReplyMarkdown markdown={markdown} />);
			expect(screen.getByText("Chart")).toBeOnTheScreen();
			expect(JSON.stringify(screen.toJSON())).not.toContain("example.test");
		},
	);

	it("shows where a link goes", () => {
		render(<ReplyMarkdown markdown="[Times](https://example.test/ferry)" />);
		expect(screen.getByRole("link")).toHaveTextContent("Times (https://example.test/ferry)");
	});

	it("makes no link of another scheme", () => {
		render(<ReplyMarkdown markdown="[Join](tern://join/abc)" />);
		expect(screen.queryByRole("link")).toBeNull();
	});
});
