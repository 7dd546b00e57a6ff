import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, PixelRatio, Platform } from "react-native";
import { AirtimeWarning } from "@/transfers/satellite/components/AirtimeWarning";
import { askAboutAirtime } from "@/transfers/satellite/airtime";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { DangerNotices } from "@/ui/DangerNotices";
import { ErrorBoundary } from "@/ui/ErrorBoundary";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { NoticeStack } from "@/ui/NoticeStack";
import { NumberField } from "@/ui/NumberField";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

afterEach(() => jest.restoreAllMocks());

test("a number field reads a decimal comma, and hands on nothing while it is wrong", async () => {
  function Draught() {
    const [value, setValue] = useState(2);
    return (
      <>
        <NumberField label="Draught" value={value} onChange={setValue} min={0} max={10} />
        <Text>{`Holds ${value}`}</Text>
      </>
    );
  }
  await render(<Draught />);
  await fireEvent.changeText(screen.getByLabelText("Draught"), "1,80");
  expect(screen.getByText("Holds 1.8")).toBeTruthy();
  expect(screen.getByDisplayValue("1,80")).toBeTruthy();
  await fireEvent.changeText(screen.getByLabelText("Draught"), "18");
  expect(screen.getByText("Enter 10 or less.")).toBeTruthy();
  expect(screen.getByText("Holds undefined")).toBeTruthy();
  expect(screen.getByDisplayValue("18")).toBeTruthy();
});

test("a double tap confirms nothing, and a later tap does", async () => {
  const now = jest.spyOn(Date, "now").mockReturnValue(1000);
  const onConfirm = jest.fn();
  await render(<ConfirmButton title="Delete" confirmTitle="Delete file" onConfirm={onConfirm} />);
  await fireEvent.press(screen.getByText("Delete"));
  await fireEvent.press(screen.getByText("Delete file"));
  expect(onConfirm).not.toHaveBeenCalled();
  now.mockReturnValue(2000);
  await fireEvent.press(screen.getByText("Delete file"));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test("many choices unfold as a list, and a switch's whole row is its target", async () => {
  const onChange = jest.fn();
  const options = [1, 3, 6, 12, 24].map((value) => ({ value, label: `${value} h` }));
  await render(
    <>
      <ChoiceRow title="Step" options={options} value={3} onChange={onChange} />
      <SwitchRow title="Barbs" value={false} onChange={onChange} />
    </>,
  );
  await fireEvent.press(screen.getByRole("button", { name: "Step, 3 h" }));
  await fireEvent.press(screen.getByRole("radio", { name: "12 h" }));
  await fireEvent.press(screen.getByRole("switch", { name: "Barbs" }));
  expect(onChange.mock.calls).toEqual([[12], [true]]);
});

test("a fault is shown in place, and can be tried again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let broken = true;
  function Plot() {
    if (broken) throw new Error("No grid");
    return <Text>Plot</Text>;
  }
  await render(
    <ErrorBoundary>
      <Plot />
    </ErrorBoundary>,
  );
  expect(screen.getByText("No grid")).toBeTruthy();
  broken = false;
  await fireEvent.press(screen.getByText("Try again"));
  expect(screen.getByText("Plot")).toBeTruthy();
});

if (Platform.OS === "android") {
  test("Back answers no to the airtime warning", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    const answer = askAboutAirtime(20_000);
    await render(<AirtimeWarning />);
    await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(await answer).toBe(false);
  });

  test("large text leaves an icon its size", async () => {
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(2);
    await render(<Icon name="anchor" size={20} />);
    const letter = await screen.findByText(/./, { includeHiddenElements: true });
    expect(letter).toHaveStyle({ fontSize: 10 });
    expect(letter.parent).toHaveStyle({ width: 20, height: 20 });
  });
}

test("a crowd of notices folds into a count, but never a danger or one that stays", async () => {
  const stackOf = (room, danger = "Collision") => (
    <>
      <DangerNotices on="chart" />
      <NoticeStack room={room}>
        <Notice text="Credits" />
        <Notice text="No position" stays />
        <Notice tone="warning" text="Draught" />
        <Notice text="Legend" />
        {!!danger && <Notice tone="danger" text={danger} />}
      </NoticeStack>
    </>
  );
  const shown = () => screen.getAllByText(/\w/).map((text) => text.props.children);
  const show = async (...args) => (
    await screen.rerender(stackOf(...args)),
    await act(async () => {})
  );
  await render(stackOf(5));
  await show(5);
  expect(shown()).toEqual(["Collision", "Draught", "Credits", "No position", "Legend"]);
  await show(4, "Closer");
  expect(shown()).toEqual(["Closer", "Draught", "No position", "2 more"]);
  await show(1);
  expect(shown()).toEqual(["Collision", "No position", "3 more"]);
  await show(1, "");
  await fireEvent.press(screen.getByText("3 more"));
  expect(shown()).toEqual(["No position", "Fewer", "Draught", "Credits", "Legend"]);
});

test("a long section shows its first rows at once, and then all of them", async () => {
  const rows = Array.from({ length: 40 }, (_, i) => <Text key={i}>{`Row ${i}`}</Text>);
  await render(<Section>{rows}</Section>);
  expect(screen.getByText("Row 0")).toBeTruthy();
  await screen.findByText("Row 39");
  expect(screen.getAllByText(/^Row/)).toHaveLength(40);
});
