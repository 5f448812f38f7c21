// Each render of a student tile formats its label once, so calls of formatPoints count renders.
const actualModule = jest.requireActual("../../helpers/formatPoints")

module.exports = { ...actualModule, formatPoints: jest.fn(actualModule.formatPoints) }
