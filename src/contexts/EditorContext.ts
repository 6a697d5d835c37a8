import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { EditorState } from '../services/editor/editorState';
import type { Editor } from '../services/editor/editorStore';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

/** Renders again when the selected value changes. */
export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, selectValue);
}
