export class FakeSharedContainer {
  textsByName = new Map<string, string>();

  writeFile = jest.fn(async (name: string, text: string) => {
    this.textsByName.set(name, text);
  });

  removeFile = jest.fn(async (name: string) => {
    this.textsByName.delete(name);
  });

  listFiles = jest.fn(async () => [...this.textsByName.keys()]);

  readFile = jest.fn(async (name: string) => {
    const text = this.textsByName.get(name);
    if (text === undefined) {
      throw new Error(`No file is named ${name}`);
    }
    return text;
  });
}
