import { act, renderHook } from "@testing-library/react-native";
import * as v from "valibot";
import { useDraftForm } from "../../client/hooks/useDraftForm";
import { loadDraft } from "../../client/stores/drafts";
import { setUpStores } from "../support/testServices";

const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

const renderEditor = async (onSave = async () => {}) => {
  const view = renderHook(() =>
    useDraftForm({
      draftKey: "note",
      schema: v.object({ text: v.string() }),
      defaultValues: { text: "" },
      onSave,
      onSaved: () => {},
    }),
  );
  await flushPromises();
  return view;
};

const setText = async ({ result }, text) => {
  act(() => result.current.form.setValue("text", text));
  await flushPromises();
};

beforeEach(() => setUpStores());

test("a draft is restored on the next mount", async () => {
  const firstView = await renderEditor();
  await setText(firstView, "Half a thought");
  firstView.unmount();
  const { result } = await renderEditor();
  expect(result.current.form.getValues("text")).toBe("Half a thought");
});

test("saving removes the draft", async () => {
  const view = await renderEditor();
  await setText(view, "Finished");
  await act(() => view.result.current.handleSave());
  expect(await loadDraft("note")).toBeNull();
});

test("a failed save keeps the draft", async () => {
  const view = await renderEditor(() =>
    Promise.reject(new Error("SQLITE_FULL")),
  );
  await setText(view, "Not lost");
  await act(() => view.result.current.handleSave());
  expect(await loadDraft("note")).toEqual({ text: "Not lost" });
});

test("discarding removes the draft", async () => {
  const view = await renderEditor();
  await setText(view, "Never mind");
  act(() => view.result.current.discardDraft());
  await flushPromises();
  expect(await loadDraft("note")).toBeNull();
});

test("two simultaneous calls of handleSave save once", async () => {
  const onSave = jest.fn();
  const { result } = await renderEditor(onSave);
  await act(() =>
    Promise.all([result.current.handleSave(), result.current.handleSave()]),
  );
  expect(onSave).toHaveBeenCalledTimes(1);
});
